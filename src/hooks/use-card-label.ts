import { useTranslation } from 'react-i18next';
import type { Card } from '@/lib/cards';
import { useFormat } from './use-format';

/** A card's short name for a list, and the fuller one that a screen reader says. */
export function useCardLabel(card: Card): { name: string; spoken: string } {
  const { t } = useTranslation();
  const format = useFormat();
  if (card.type === 'photocard') {
    const name = format.name(card.names);
    return { name, spoken: t('cards.photocardOf', { name }) };
  }
  const kind = t('cards.fourcut');
  return { name: card.caption ?? kind, spoken: card.caption ? `${kind}: ${card.caption}` : kind };
}
