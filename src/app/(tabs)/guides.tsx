export { GuidesScreen as default } from '@/components/guides/guides-screen';
