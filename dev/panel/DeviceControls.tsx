import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { Card } from '../../src/components/common/Card';
import type { SessionManager } from '../../src/services/sessionManager';
import { devDevice } from '../devDevice';
import { setBillingState } from '../fakes/fakeBilling';
import { OptionGroup } from './OptionGroup';
import { setHealthAccess } from './panelActions';

interface DeviceControlsProps {
  sessionManager: SessionManager;
}

export function DeviceControls({ sessionManager }: DeviceControlsProps): ReactElement {
  const device = useStore(devDevice);
  return (
    <Card>
      <OptionGroup
        label="Health access"
        options={['granted', 'denied', 'noWorkoutsVisible']}
        selectedOption={device.healthAccess}
        onSelect={(healthAccess) => setHealthAccess(sessionManager, healthAccess)}
      />
      <OptionGroup
        label="Network"
        options={['online', 'offline']}
        selectedOption={device.isOffline ? 'offline' : 'online'}
        onSelect={(networkState) => devDevice.setState({ isOffline: networkState === 'offline' })}
      />
      {device.storedSession && (
        <OptionGroup
          label="Billing"
          options={['none', 'trial', 'active', 'expired']}
          selectedOption={device.billingState}
          onSelect={(billingState) => setBillingState(devDevice, billingState)}
        />
      )}
    </Card>
  );
}
