export { PersonaPickerScreen as default } from '@/components/personas/persona-picker-screen';
