export { StoreScreen as default } from '@/components/billing/store-screen';
