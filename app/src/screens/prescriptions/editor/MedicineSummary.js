import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge, Card, Icon, Row, Text } from '@components/ui';
import { colors } from '@theme';
import { isControlled } from '#rules/prescribing/controlled.js';
import { toItem } from '#rules/prescribing/lines.js';
import { MedicineLine, Supply } from '../MedicineLine';
import { WarningBadge } from '../WarningNotice';

function Summary({ index, line, warningKind, serious, unfinished, onOpen }) {
  const { t } = useTranslation('prescriptions');
  const item = { ...toItem(line), controlled: isControlled(line.name) };
  return (
    <Card accessibilityHint={t('edit')} onPress={() => onOpen(index)}>
      <Row spread>
        <Text variant="label" color={colors.secondary}>
          {t('medicine', { number: index + 1 })}
        </Text>
        <Icon name="pencil-outline" size={18} />
      </Row>
      <MedicineLine item={item}>
        <Supply item={item} />
      </MedicineLine>
      {warningKind && <WarningBadge kind={warningKind} serious={serious} />}
      {unfinished && <Badge tone="danger" icon="alert-circle-outline" text={t('unfinished')} />}
    </Card>
  );
}

/** A folded line. Typing in another line does not render it again. */
export const MedicineSummary = memo(Summary);
