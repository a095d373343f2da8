export { WriteScreen as default } from '@/components/write/write-screen';
