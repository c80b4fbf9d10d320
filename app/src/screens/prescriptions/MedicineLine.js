import { useTranslation } from 'react-i18next';
import { Hint, Row, Stack, Text } from '@components/ui';
import { colors } from '@theme';
import { FORMS, FREQUENCIES } from '#rules/prescribing/vocabulary.js';
import { leftToRight } from '#rules/text.js';

/** A medicine, its dose and how it is taken. `children` add lines below. */
export function MedicineLine({ item, children }) {
  const { i18n } = useTranslation();
  const taken = [FORMS[item.form], FREQUENCIES[item.frequency]].filter(Boolean);
  return (
    <Stack gap="xs">
      <Row spread>
        <Stack grow>
          <Text variant="strong" own>
            {item.name}
          </Text>
        </Stack>
        <Text variant="strong" color={colors.tealDeep}>
          {leftToRight(item.dose)}
        </Text>
      </Row>
      <Hint>{taken.map(words => words[i18n.language]).join(' · ')}</Hint>
      {children}
    </Stack>
  );
}
