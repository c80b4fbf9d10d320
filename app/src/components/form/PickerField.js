import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { colors, space } from '@theme';
import { searchKey } from '#rules/text.js';
import { Hint, Icon, SearchInput, Sheet, Stack, Tappable, Text } from '../ui';
import { FieldFrame, useFormField } from './FieldFrame';
import { PickerBox } from './PickerBox';

const SEARCH_FROM = 15;

function OptionSheet({ title, options, value, onPick, onClose }) {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  const wanted = searchKey(search);
  const matching = options.filter(option =>
    searchKey(`${option.label} ${option.keywords ?? ''}`).includes(wanted),
  );
  const renderOption = option => (
    <Tappable
      key={option.value}
      role="radio"
      aria-checked={option.value === value}
      label={option.label}
      style={styles.option}
      onPress={() => onPick(option.value)}
    >
      <Stack grow>
        <Text>{option.label}</Text>
      </Stack>
      {option.value === value && <Icon name="check" />}
    </Tappable>
  );

  if (options.length < SEARCH_FROM) {
    return (
      <Sheet title={title} onClose={onClose}>
        <Stack gap="none">{options.map(renderOption)}</Stack>
      </Sheet>
    );
  }
  return (
    <Sheet title={title} onClose={onClose} scroll={false}>
      <SearchInput value={search} onChangeText={setSearch} />
      <FlatList
        data={matching}
        keyExtractor={option => String(option.value)}
        keyboardShouldPersistTaps="handled"
        initialNumToRender={20}
        renderItem={({ item }) => renderOption(item)}
        ListEmptyComponent={<Hint align="center">{t('noMatches')}</Hint>}
      />
    </Sheet>
  );
}

/** For many `{value, label, keywords?}` options, chosen in a sheet. */
export function PickerField({ name, options, ...frame }) {
  const { value, error, setValue } = useFormField(name);
  const [open, setOpen] = useState(false);
  const chosen = options.find(option => option.value === value);

  function pick(picked) {
    setValue(picked);
    setOpen(false);
  }

  return (
    <FieldFrame {...frame} error={error}>
      <PickerBox label={frame.label} chosen={chosen?.label} onPress={() => setOpen(true)} />
      {open && (
        <OptionSheet
          title={frame.label}
          options={options}
          value={value}
          onPick={pick}
          onClose={() => setOpen(false)}
        />
      )}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingVertical: space.md,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
});
