export { FloatingTabs as default } from '@/components/frame/floating-tabs';
