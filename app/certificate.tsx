export { CertificateScreen as default } from '@/components/certificates/CertificateScreen';
