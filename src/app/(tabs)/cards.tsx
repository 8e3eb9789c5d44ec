export { CardsScreen as default } from '@/components/cards/cards-screen';
