import { ChevronLeft } from '@tamagui/lucide-icons/icons/ChevronLeft';
import { useState } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useDispatch, useSelector } from 'react-redux';
import { XStack, YStack } from 'tamagui';

import { CountryPage } from './CountryPage';
import { GoalPage } from './GoalPage';
import { useHardwareBack } from './useHardwareBack';
import { VisaDatesPage } from './VisaDatesPage';
import { VisaTypePage } from './VisaTypePage';
import { FormExitGuard } from '../../components/forms/FormExitGuard';
import { showInvalidFormToast } from '../../components/forms/showInvalidFormToast';
import { SubmitButton } from '../../components/forms/SubmitButton';
import { IconButton } from '../../components/IconButton';
import { ProgressBar } from '../../components/ProgressBar';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { toRouteAnswers } from '../../domain/route/application';
import { selectPlan } from '../../store/route/selectors';
import { saveRoute } from '../../store/route/thunks';

const PAGES = [CountryPage, VisaTypePage, VisaDatesPage, GoalPage];
const LAST_PAGE_INDEX = PAGES.length - 1;

/** Sets up the route, or edits the existing one. The `goal` parameter opens the last page. */
export function OnboardingScreen({ navigation, route }) {
  const dispatch = useDispatch();
  const plan = useSelector(selectPlan);
  const form = useForm({
    mode: 'onChange',
    defaultValues: { ...toRouteAnswers(plan), ...route.params },
  });
  const firstPageIndex = route.params?.goal ? LAST_PAGE_INDEX : 0;
  const [pageIndex, setPageIndex] = useState(firstPageIndex);

  function closeScreen() {
    if (navigation.canGoBack()) navigation.goBack();
    else navigation.replace('Tabs');
  }

  function goBack() {
    if (pageIndex > firstPageIndex) setPageIndex(pageIndex - 1);
    else closeScreen();
  }

  async function openNextPage() {
    if (await form.trigger()) setPageIndex(pageIndex + 1);
    else showInvalidFormToast();
  }

  const submitForm = form.handleSubmit(
    (answers) => dispatch(saveRoute(answers)),
    showInvalidFormToast,
  );
  useHardwareBack(goBack);

  const Page = PAGES[pageIndex];
  const footer =
    pageIndex < LAST_PAGE_INDEX ? (
      <SubmitButton label="Continue" onPress={openNextPage} />
    ) : (
      <SubmitButton label={plan ? 'Save my route' : 'Build my route'} onPress={submitForm} />
    );
  return (
    <Screen key={pageIndex} footer={footer}>
      <XStack gap="$md" alignItems="center" marginLeft={-12}>
        <IconButton icon={ChevronLeft} label="Back" tone="neutral" onPress={goBack} />
        <YStack flex={1}>
          <ProgressBar label="Set-up progress" percent={((pageIndex + 1) / PAGES.length) * 100} />
        </YStack>
        <Text variant="caption">
          {pageIndex + 1} of {PAGES.length}
        </Text>
      </XStack>
      <FormProvider {...form}>
        <Page />
      </FormProvider>
      <FormExitGuard control={form.control} onSubmitted={closeScreen} />
    </Screen>
  );
}
