import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../common/Card';
import { FeatureRow } from '../common/FeatureRow';
import { LegalLinks } from './LegalLinks';

const TOPICS = [
  { name: 'read', icon: 'heart' },
  { name: 'upload', icon: 'cloud-upload' },
  { name: 'share', icon: 'people' },
] as const;

/** What the runner consents to. Keep it consistent with the server's privacy page. */
export function HealthDisclosure(): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <Card>
        {TOPICS.map(({ name, icon }) => (
          <FeatureRow
            key={name}
            icon={icon}
            title={t(`health.disclosure.${name}.title`)}
            description={t(`health.disclosure.${name}.description`)}
          />
        ))}
      </Card>
      <LegalLinks />
    </>
  );
}
