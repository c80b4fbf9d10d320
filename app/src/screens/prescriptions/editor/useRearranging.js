import { useFormikContext } from 'formik';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { ask } from '@store/overlays';
import { BLANK_LINE, withoutLine, withStepAfter } from '#rules/prescribing/lines.js';

/** Ways to add and remove lines, which stay the same between keystrokes. `onOpen` gets the line to type in next. */
export function useRearranging(onOpen, isOpenLineBlank) {
  const { t } = useTranslation('prescriptions');
  const { setValues, setFieldTouched } = useFormikContext();

  return useMemo(() => {
    function rearrange(change, toOpen) {
      setFieldTouched('items', undefined, false);
      setValues(values => ({ ...values, items: change(values.items) }), true);
      onOpen(toOpen);
    }
    const confirmRemoval = number =>
      isOpenLineBlank ||
      ask({ title: t('removeQuestion', { number }), confirm: t('common:remove'), danger: true });

    return {
      addAt: index => rearrange(lines => [...lines, BLANK_LINE], index),
      addStep: index => rearrange(lines => withStepAfter(lines, index), index + 1),
      async remove(index) {
        if (await confirmRemoval(index + 1)) rearrange(lines => withoutLine(lines, index), null);
      },
    };
  }, [setValues, setFieldTouched, onOpen, isOpenLineBlank, t]);
}
