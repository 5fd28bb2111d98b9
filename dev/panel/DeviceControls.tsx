import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { Card } from '../../src/components/common/Card';
import { devDevice } from '../devDevice';
import { OptionGroup } from './OptionGroup';

export function DeviceControls(): ReactElement {
  const device = useStore(devDevice);
  return (
    <Card>
      <OptionGroup
        label="Health access"
        options={['granted', 'denied', 'noWorkoutsVisible']}
        selectedOption={device.healthAccess}
        onSelect={(healthAccess) => devDevice.setState({ healthAccess })}
      />
      <OptionGroup
        label="Network"
        options={['online', 'offline']}
        selectedOption={device.isOffline ? 'offline' : 'online'}
        onSelect={(networkState) => devDevice.setState({ isOffline: networkState === 'offline' })}
      />
      <OptionGroup
        label="Billing"
        options={['none', 'trial', 'active', 'expired']}
        selectedOption={device.billingState}
        onSelect={(billingState) => devDevice.setState({ billingState })}
      />
    </Card>
  );
}
