import FileX from 'lucide-react-native/icons/file-x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import type { GpxRefusal } from '@/domain/imports/gpx/importGpxFiles';

const INITIAL_COUNT = 3;
const PAGE_SIZE = 20;

export function GpxRefusals({ refusals }: { refusals: readonly GpxRefusal[] }) {
  const { t } = useTranslation();
  const [visibleCount, setVisibleCount] = useState(INITIAL_COUNT);
  return (
    <>
      {refusals.slice(0, visibleCount).map(({ fileName, error }, index) => (
        <Banner
          key={index}
          tone="danger"
          icon={FileX}
          title={fileName}
          message={t(`imports.errors.${error.code}`)}
        />
      ))}
      {refusals.length > visibleCount && (
        <Button
          label={t('common.showMore')}
          variant="link"
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </>
  );
}
