import { useNavigation } from '@react-navigation/native';
import { useEffect, useState, type ReactNode } from 'react';

import { DiscardChangesGuard } from '@/components/DiscardChangesGuard';
import { useAsyncAction } from '@/components/useAsyncAction';
import { DEFAULT_LAYOUT } from '@/domain/layout';
import { LayoutFormScreen } from '@/features/layout/LayoutFormScreen';
import { matchesLayout } from '@/features/layout/layoutFormValues';
import { useLayoutForm } from '@/features/layout/useLayoutForm';
import { useServices } from '@/runtime/RuntimeProvider';
import { useSettings } from '@/runtime/useSettings';
import { describeDocument } from '@/services/conversion/describeDocument';

const EXAMPLE_PAGE = { title: 'The page’s own title', url: 'https://example.com/page' };

export function DefaultLayoutScreen(): ReactNode {
  const navigation = useNavigation();
  const { settings } = useServices();
  const { defaultLayout, fileNamePattern } = useSettings();
  const form = useLayoutForm(defaultLayout);
  const layout = form.lastValidLayout;
  const [date] = useState(() => new Date());
  const { stampValues } = describeDocument(
    { sourceType: 'url', source: EXAMPLE_PAGE.url, layout },
    EXAMPLE_PAGE,
    { fileNamePattern, date },
  );

  const [isSaved, setIsSaved] = useState(false);
  const save = useAsyncAction(async () => {
    await settings.updateSettings({ defaultLayout: layout });
    setIsSaved(true);
  });
  // Going back waits for the render in which DiscardChangesGuard stops blocking it.
  useEffect(() => {
    if (isSaved) navigation.goBack();
  }, [isSaved, navigation]);

  return (
    <>
      <LayoutFormScreen
        title="Default layout"
        subtitle="For new conversions"
        form={form}
        defaultLayout={DEFAULT_LAYOUT}
        stampValues={stampValues}
        submitLabel="Save"
        onSubmit={save.run}
        onBack={() => navigation.goBack()}
      />
      <DiscardChangesGuard
        isEnabled={!isSaved && !matchesLayout(form.values, defaultLayout)}
        message="The default layout won’t change."
      />
    </>
  );
}
