export { default } from '@/screens/admin/integrations-screen';
