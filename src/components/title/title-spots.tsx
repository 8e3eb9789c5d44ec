import { cityOf, relatedTitles, spotsOf, type Title } from '@kfan/core';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Group, Row, Section } from '@/components/ui/group';
import { useFormat } from '@/hooks/use-format';
import { useGradualCount } from '@/hooks/use-gradual-count';
import { SpotCard } from './spot-card';

/** A title's fan spots, and then the other titles of its act. They lie under the form, so they are drawn after it. */
export function TitleSpots({ title }: { title: Title }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const spots = spotsOf(title);
  const related = relatedTitles(title);
  const drawn = useGradualCount(spots.length + 1);

  return (
    <>
      <Section title={t('title.spots')}>
        {spots.slice(0, drawn).map((spot) => (
          <SpotCard key={spot.id} spot={spot} />
        ))}
      </Section>
      {drawn > spots.length && related.length > 0 && (
        <Section title={t('title.related')}>
          <Group>
            {related.map((other) => (
              <Row
                key={other.id}
                title={format.text(other.names)}
                description={format.text(cityOf(other).names)}
                onPress={() => router.push(`/title/${other.id}`)}
              />
            ))}
          </Group>
        </Section>
      )}
    </>
  );
}
