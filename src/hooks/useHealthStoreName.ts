import { useTranslation } from 'react-i18next';
import { useAdapters } from './appContexts';

/** "Apple Health" or "Health Connect". */
export function useHealthStoreName(): string {
  const { t } = useTranslation();
  return t(`common.healthStore.${useAdapters().healthReader.storeKind}`);
}
