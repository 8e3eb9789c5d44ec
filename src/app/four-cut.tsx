export { FourCutScreen as default } from '@/components/cards/four-cut-screen';
