import { useTranslation } from 'react-i18next';
import { LanguageButton } from '@components/LanguageButton';
import { PlacesMenu } from '@components/PlacesMenu';
import { HeaderBar } from '@components/Screen';
import { Avatar, Stack, Text } from '@components/ui';
import { useCramped } from '@device/text-size';
import { useFormats } from '@hooks/useFormats';
import { useNow } from '@hooks/useNow';
import { FailedNoteBanner } from '@screens/notes';
import { useProvider } from '@store/account';
import { colors } from '@theme';
import { MINUTE } from '#rules/time.js';

function partOfDay(hour) {
  if (hour < 12) return 'morning';
  return hour < 17 ? 'afternoon' : 'evening';
}

export function HomeHeader() {
  const { t } = useTranslation();
  const provider = useProvider();
  const cramped = useCramped();
  const hour = Number(useFormats().at(useNow(MINUTE), 'H'));
  return (
    <>
      <HeaderBar>
        {!cramped && <Avatar name={provider.full_name} />}
        <Stack grow gap="none">
          <Text variant="caption" color={colors.secondary} maxFontSizeMultiplier={1.5}>
            {t(`greeting.${partOfDay(hour)}`)}
          </Text>
          <Text variant="strong" own numberOfLines={1} maxFontSizeMultiplier={1.5}>
            {provider.full_name}
          </Text>
        </Stack>
        <LanguageButton />
        <PlacesMenu />
      </HeaderBar>
      <FailedNoteBanner />
    </>
  );
}
