import { LANGUAGES } from '@kfan/core';
import { View } from '@tamagui/core';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Group, Row } from '@/components/ui/group';
import { Icon } from '@/components/ui/icon';
import { Tap } from '@/components/ui/tap';
import { useFormat } from '@/hooks/use-format';
import { tryStoring } from '@/lib/try-storing';
import { LANGUAGE_NAMES } from '@/locales';
import { changeSettings } from '@/store/use-settings';

export function LanguageList(): ReactElement {
  const { t } = useTranslation();
  const current = useFormat().language;
  return (
    <View role="radiogroup" aria-label={t('settings.language')}>
      <Group>
        {LANGUAGES.map((language) => (
          <Tap
            key={language}
            role="radio"
            aria-checked={language === current}
            onPress={() => tryStoring(() => changeSettings({ language }))}
          >
            <Row
              title={LANGUAGE_NAMES[language]}
              trailing={language === current && <Icon of={Check} size={20} color="accent" />}
            />
          </Tap>
        ))}
      </Group>
    </View>
  );
}
