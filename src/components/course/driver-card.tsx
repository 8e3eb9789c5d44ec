import type { StopPlace } from '@kfan/core';
import { XStack } from '@tamagui/stacks';
import { setStringAsync } from 'expo-clipboard';
import Check from 'lucide-react-native/icons/check';
import Copy from 'lucide-react-native/icons/copy';
import Navigation from 'lucide-react-native/icons/navigation';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { Panel } from '@/components/ui/panel';
import { Txt } from '@/components/ui/txt';
import { mapLink } from '@/lib/map-link';

/** For the driver, so it is Korean in every language. */
const PLEASE_TAKE_ME = '여기로 가 주세요';

/** Korean otherwise wraps between any two syllables, which would split a road's name. */
const WHOLE_WORDS = { lineBreakStrategyIOS: 'hangul-word', '$platform-web': { wordBreak: 'keep-all' } } as const;

/** A place's Korean name and address, large enough to show across a taxi. */
export function DriverCard({ place }: { place: StopPlace }): ReactElement {
  const { t } = useTranslation();
  const [copied, setCopied] = useState(false);
  const [noMapApp, setNoMapApp] = useState(false);
  const name = place.names.ko ?? '';

  return (
    <>
      <Panel p={18} gap={8}>
        <Txt kind="heading" color="$accent">
          {PLEASE_TAKE_ME}
        </Txt>
        <Txt kind="display" select="text" {...WHOLE_WORDS}>
          {name}
        </Txt>
        <Txt kind="page" fontWeight="500" select="text" {...WHOLE_WORDS}>
          {place.address}
        </Txt>
      </Panel>
      <Txt kind="small">{t('address.hint')}</Txt>
      {noMapApp && <Notice text={t('address.noMapApp')} />}
      <XStack gap={8} flexWrap="wrap">
        <Button
          grow
          tone="quiet"
          icon={copied ? Check : Copy}
          label={t(copied ? 'address.copied' : 'address.copy')}
          onPress={() => void setStringAsync([place.address, name].filter(Boolean).join(' ')).then(setCopied)}
        />
        <Button
          grow
          icon={Navigation}
          label={t('address.openInMaps')}
          onPress={() => void Linking.openURL(mapLink(place, name)).catch(() => setNoMapApp(true))}
        />
      </XStack>
    </>
  );
}
