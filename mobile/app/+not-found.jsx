export { default } from '@/components/navigation/home-redirect';
