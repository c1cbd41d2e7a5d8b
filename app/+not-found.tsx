export { UnknownLinkScreen as default } from '@/bootstrap/unknown-link-screen';
