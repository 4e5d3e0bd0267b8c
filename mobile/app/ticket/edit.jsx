export { default } from '@/screens/tickets/edit-ticket-screen';
