import { createFakeCertificateExporter } from '../../../dev/certificateExporter.fake';
import { type CertificatePage, layOutLines } from './certificatePage';
import { createCertificatePdf } from './certificatePdf';

async function createHtml(holderName: string, overrides: Partial<CertificatePage> = {}) {
  const lines = layOutLines({
    heading: 'Certificate of completion',
    listTitle: 'Munros',
    awardedTo: 'Awarded to',
    holderName,
    achievement: 'for standing on all 282 summits',
    period: 'Round 1',
    details: '140 days out',
  });
  const page: CertificatePage = {
    title: 'Munros',
    languageTag: 'en',
    direction: 'ltr',
    artworkSvg: '',
    lines,
    ...overrides,
  };
  return (await createCertificatePdf(page, createFakeCertificateExporter())).html;
}

test('escapes the holder name', async () => {
  expect(await createHtml('<b>&')).toContain('>&#60;b&#62;&#38;</p>');
});

test('escapes the title', async () => {
  expect(await createHtml('Holder Name', { title: '</title><b>' })).not.toContain('<b>');
});

test('uses no container or viewport unit, which some WebViews lack or misprint', async () => {
  const html = await createHtml('Holder Name');
  expect(html).not.toMatch(/\d(cq\w+|vw|vh)\b/);
});

test('embeds each font that the text uses, once', async () => {
  const fontFaces = (await createHtml('Holder Name')).matchAll(/font-family: (\w+);.*base64,/g);
  expect(Array.from(fontFaces, ([, family]) => family)).toEqual([
    'Fraunces_400Regular',
    'Fraunces_600SemiBold',
    'IBMPlexMono_500Medium',
  ]);
});

test('sets a name in another script in the system font at the same weight', async () => {
  expect(await createHtml('名前見本')).toMatch(/style="font-weight:600;[^"]*">名前見本/);
});

test('declares the language and direction of a right-to-left interface', async () => {
  expect(await createHtml('Holder Name', { languageTag: 'ar', direction: 'rtl' })).toContain(
    '<html lang="ar" dir="rtl">',
  );
});
