import type { ReactElement } from 'react';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { ProfileForm } from '../../hooks/profileHooks';
import { FormField } from '../form/FormField';
import { SegmentedControl } from '../form/SegmentedControl';
import { TextField } from '../form/TextField';
import { DisplayNameCounter } from './DisplayNameCounter';
import { TimeZoneField } from './TimeZoneField';

interface ProfileFieldsProps {
  form: ProfileForm;
}

const UNITS = ['mi', 'km'] as const;

export function ProfileFields({ form }: ProfileFieldsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <Controller
        control={form.control}
        name="displayName"
        render={({ field: { ref, value, onChange }, fieldState }) => (
          <TextField
            ref={ref}
            label={t('profile.displayName.label')}
            hint={t('profile.displayName.hint')}
            errorMessage={fieldState.error?.message}
            accessory={<DisplayNameCounter displayName={value} />}
            value={value}
            onChangeText={onChange}
            autoCapitalize="words"
            autoComplete="given-name"
            enterKeyHint="done"
          />
        )}
      />
      <Controller
        control={form.control}
        name="units"
        render={({ field }) => (
          <FormField label={t('profile.units.label')} hint={t('profile.units.hint')}>
            <SegmentedControl
              label={t('profile.units.label')}
              options={UNITS.map((value) => ({ value, label: t(`profile.units.${value}`) }))}
              value={field.value}
              onChange={field.onChange}
            />
          </FormField>
        )}
      />
      <Controller
        control={form.control}
        name="timeZone"
        render={({ field, fieldState }) => (
          <TimeZoneField
            value={field.value}
            errorMessage={fieldState.error?.message}
            onChange={field.onChange}
          />
        )}
      />
    </>
  );
}
