import { useTheme } from '@tamagui/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import Markdown, { type RenderRules } from 'react-native-markdown-display';
import { toast } from 'sonner-native';
import { StackPage } from '@/components/ui/page';
import { Panel } from '@/components/ui/panel';
import { Txt } from '@/components/ui/txt';
import { guideBody, guideHeading, type GuideId } from '@/guides';
import { useFormat } from '@/hooks/use-format';

export function GuideScreen({ id }: { id: GuideId }): ReactElement {
  const { t } = useTranslation();
  const { language } = useFormat();
  const theme = useTheme();

  function call(url: string): void {
    Linking.openURL(url).catch(() => toast.error(t('guides.noPhone', { number: url.replace('tel:', '') })));
  }

  const rules: RenderRules = {
    heading2: (node, children) => (
      <Txt key={node.key} role="heading" aria-level={2} mt={14}>
        {children}
      </Txt>
    ),
    link: (node, children) => (
      <Txt key={node.key} role="link" onPress={() => call(node.attributes.href)}>
        {children}
      </Txt>
    ),
  };

  return (
    <StackPage title={guideHeading(id, language).title}>
      <Panel testID="guide" px={16} py={6}>
        <Markdown
          rules={rules}
          style={{
            body: { color: theme.color.val, fontSize: 15, lineHeight: 24 },
            heading2: { fontSize: 17, fontWeight: '700' },
            list_item: { marginVertical: 3 },
            bullet_list_icon: { marginLeft: 2, color: theme.accent.val, fontWeight: '700' },
            link: { color: theme.accent.val, fontWeight: '700' },
            em: { color: theme.muted.val, fontSize: 13 },
          }}
        >
          {guideBody(id, language)}
        </Markdown>
      </Panel>
    </StackPage>
  );
}
