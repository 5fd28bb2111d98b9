import { Children, type ReactElement, type ReactNode } from 'react';
import { Card } from '../common/Card';
import { GroupLabel } from '../common/GroupLabel';
import { Separator } from '../common/Separator';

interface SettingsGroupProps {
  title: string;
  /** One child for each row. */
  children: ReactNode;
}

export function SettingsGroup({ title, children }: SettingsGroupProps): ReactElement {
  return (
    <>
      <GroupLabel title={title} />
      <Card variant="list">
        {Children.map(children, (row, index) => (
          <>
            {index > 0 && <Separator />}
            {row}
          </>
        ))}
      </Card>
    </>
  );
}
