import { View } from '@tamagui/core';
import { router } from 'expo-router';
import Landmark from 'lucide-react-native/icons/landmark';
import Languages from 'lucide-react-native/icons/languages';
import Ruler from 'lucide-react-native/icons/ruler';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { toast } from 'sonner-native';
import { Group, Row, Section } from '@/components/ui/group';
import { StackPage } from '@/components/ui/page';
import { Segments } from '@/components/ui/segments';
import { ConfirmSheet } from '@/components/ui/sheet';
import { Txt } from '@/components/ui/txt';
import { useFormat } from '@/hooks/use-format';
import { clearSavedData } from '@/lib/clear-saved-data';
import { tryStoring } from '@/lib/try-storing';
import { LANGUAGE_NAMES } from '@/locales';
import { changeSettings, useSettings } from '@/store/use-settings';

const CHOICES = {
  units: { icon: Ruler, values: ['km', 'mi'] },
  theme: { icon: SunMoon, values: ['system', 'light', 'dark'] },
} as const;

function Choice({ setting }: { setting: keyof typeof CHOICES }): ReactElement {
  const { t } = useTranslation();
  const current = useSettings((settings) => settings[setting]);
  const { icon, values } = CHOICES[setting];
  return (
    <View pb={10}>
      <Row icon={icon} title={t(`settings.${setting}`)} />
      <Segments
        label={t(`settings.${setting}`)}
        options={values.map((value) => ({ value, label: t(`settings.${value}`) }))}
        value={current}
        onChange={(value) => tryStoring(() => changeSettings({ [setting]: value }))}
      />
    </View>
  );
}

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const { language } = useFormat();
  const [confirming, setConfirming] = useState(false);

  function clear(): void {
    clearSavedData().then(
      () => toast.success(t('settings.cleared')),
      () => toast.error(t('settings.clearFailed')),
    );
  }

  return (
    <StackPage title={t('settings.title')}>
      <Section title={t('settings.display')}>
        <Group>
          <Row
            icon={Languages}
            title={t('settings.language')}
            description={LANGUAGE_NAMES[language]}
            onPress={() => router.push('/settings/language')}
          />
          <Choice setting="units" />
          <Choice setting="theme" />
        </Group>
      </Section>
      <Section title={t('settings.data')}>
        <Group>
          <Row icon={ShieldCheck} title={t('privacy.title')} onPress={() => router.push('/settings/privacy')} />
          <Row
            icon={Trash}
            title={t('settings.clear')}
            description={t('settings.clearHint')}
            onPress={() => setConfirming(true)}
          />
        </Group>
      </Section>
      <Section title={t('settings.about')}>
        <Group>
          <Row icon={Landmark} title={t('credits.title')} onPress={() => router.push('/settings/credits')} />
        </Group>
        <Txt kind="small" px={2}>
          {t('settings.disclaimer')}
        </Txt>
      </Section>
      <ConfirmSheet
        open={confirming}
        onClose={() => setConfirming(false)}
        title={t('settings.clearTitle')}
        text={t('settings.clearText')}
        action={t('settings.clearAction')}
        onConfirm={clear}
      />
    </StackPage>
  );
}
