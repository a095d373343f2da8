export { CrisisScreen as default } from '@/components/crisis/crisis-screen';
