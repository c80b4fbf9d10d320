import { useTranslation } from 'react-i18next';
import { Badge, Hint, Notice, Stack, Text } from '@components/ui';
import { colors } from '@theme';
import { asPrinted } from '#rules/prescribing/direction.js';
import { genericsBehind, withGenerics } from '#rules/prescribing/formulary.js';
import { inTallMan, useLineWording } from './useLineWording';

/** A medicine, its dose and how it is taken. `children` add lines below. */
export function MedicineLine({ item, children }) {
  const { t } = useTranslation('prescriptions');
  const wording = useLineWording();
  return (
    <Stack gap="xs">
      {item.follows_previous && <Badge tone="info" icon="stairs-down" text={t('taper.then')} />}
      <Text variant="strong" own>
        {asPrinted(inTallMan(withGenerics(item.name, genericsBehind(item.name))))}
      </Text>
      <Text color={colors.tealDeep}>{wording.dosing(item)}</Text>
      {children}
      {item.controlled && <Badge tone="warning" icon="shield-alert-outline" text={t('controlled.mark')} />}
    </Stack>
  );
}

/** A line's form, route, days, quantity and instructions. */
export function Supply({ item }) {
  const { taken, supply } = useLineWording();
  return (
    <>
      <Hint>{taken(item)}</Hint>
      <Hint>{supply(item)}</Hint>
      {Boolean(item.instructions) && <Text own>{asPrinted(item.instructions)}</Text>}
    </>
  );
}

export function ControlledNotice() {
  const { t } = useTranslation('prescriptions');
  return <Notice tone="warning" icon="shield-alert-outline" text={t('controlled.notice')} />;
}
