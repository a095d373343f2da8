export { UnsupportedScreen as default } from '@/components/onboarding/unsupported-screen';
