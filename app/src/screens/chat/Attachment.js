import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Icon, Stack, Tappable, Text } from '@components/ui';
import { colors, radius, space } from '@theme';
import { withoutDirectionControls } from '#rules/text.js';

const KILOBYTE = 1024;
const MEGABYTE = 1024 * KILOBYTE;

export const kindOf = ({ attachment_type: type }) =>
  type === 'application/pdf'
    ? { name: 'pdf', icon: 'file-document-outline' }
    : { name: 'image', icon: 'image-outline' };

const sizeIn = (t, bytes) =>
  bytes < MEGABYTE
    ? t('kilobytes', { size: Math.ceil(bytes / KILOBYTE) })
    : t('megabytes', { size: (bytes / MEGABYTE).toFixed(1) });

/** A message's or a draft's file. It is fetched only when tapped. */
export function Attachment({ of: message, style }) {
  const { t } = useTranslation('chat');
  const navigation = useNavigation();
  const kind = kindOf(message);
  const title = withoutDirectionControls(message.attachment_name ?? t(kind.name));

  return (
    <Tappable
      label={t('openFile', { title })}
      style={[styles.tile, style]}
      onPress={() => navigation.navigate('Document', { path: message.attachment_path, title })}
    >
      <Icon name={kind.icon} size={26} />
      <Stack gap="none" style={styles.words}>
        <Text variant="label" own numberOfLines={2}>
          {title}
        </Text>
        <Text variant="caption" color={colors.secondary}>
          {sizeIn(t, message.attachment_size)}
        </Text>
      </Stack>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-start',
    gap: space.sm,
    paddingVertical: space.sm,
    paddingHorizontal: space.md,
    borderRadius: radius.md,
    backgroundColor: colors.tint,
  },
  words: { flexShrink: 1 },
});
