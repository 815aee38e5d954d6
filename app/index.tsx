export { GoHome as default } from '@/features/shell/components/RoleGate';
