import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useLanguageSwitch } from '@hooks/useLanguageSwitch';
import { radius } from '@theme';
import { Button } from './ui';

export function LanguageButton() {
  const { t, i18n } = useTranslation();
  const switchTo = useLanguageSwitch();
  return (
    <Button
      compact
      variant="tinted"
      title={t('otherLanguage')}
      style={styles.pill}
      onPress={() => switchTo(i18n.language === 'ar' ? 'en' : 'ar')}
    />
  );
}

const styles = StyleSheet.create({ pill: { borderRadius: radius.pill } });
