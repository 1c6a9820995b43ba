import Undo2 from 'lucide-react-native/icons/undo-2';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { QuestionsButton } from '@/components/questions/QuestionsButton';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { useBackButton } from '@/components/ui/use-back-button';
import type { LinkHostHandle, LinkPage } from '@/device/link-host';
import { useOpenUrl } from '@/hooks/use-open-url';
import { useSession } from '@/session/session-context';
import { NextBar } from '../components/NextBar';
import type { MaterialViewProps } from '../material-view';
import { NotesButton } from '../notes/NotesButton';
import { useLoadTimeout } from '../use-load-timeout';
import { useOnlineLoad } from '../use-online-load';
import { BrowserOnlyLink } from './BrowserOnlyLink';
import { LinkFailure } from './LinkFailure';

/** Shows that loading has begun before the host reports any progress. */
const INITIAL_PROGRESS = 0.1;
/** A WebView reports about 0.1 before the site has answered. */
const MIN_RESPONSE_PROGRESS = 0.2;
const RESPONSE_TIMEOUT_MS = 20_000;

export function LinkMaterial({
  module,
  material,
  noteTarget,
  onEnd,
  onNext,
}: MaterialViewProps): ReactElement {
  const { t } = useTranslation();
  const { LinkHost } = useSession().device;
  const openUrl = useOpenUrl();
  const { failure, reportError, retryLoad } = useOnlineLoad();
  const hostRef = useRef<LinkHostHandle>(null);
  const [page, setPage] = useState<LinkPage>();
  const [progress, setProgress] = useState(INITIAL_PROGRESS);
  const [isBrowserOnly, setIsBrowserOnly] = useState(false);

  const materialUrl = material.url ?? '';
  const { href, hostname, protocol } = new URL(page?.url ?? materialUrl);
  const canGoBack = page?.canGoBack ?? false;
  const goBack = (): void => hostRef.current?.goBack();
  useBackButton(canGoBack, goBack);

  function handleProgress(loadedFraction: number): void {
    setProgress(loadedFraction);
    if (loadedFraction === 1) onEnd();
  }

  function openInBrowser(): void {
    onEnd();
    openUrl(href);
  }

  function handleUnsupportedUrl(url: string): void {
    // With a page on screen, `url` is a link that the student pressed on it.
    if (page) openUrl(url);
    else setIsBrowserOnly(true);
  }

  function handleError(): void {
    setPage(undefined);
    setProgress(INITIAL_PROGRESS);
    reportError();
  }

  const isHostMounted = !failure && !isBrowserOnly;
  useLoadTimeout(
    isHostMounted && progress < MIN_RESPONSE_PROGRESS,
    RESPONSE_TIMEOUT_MS,
    handleError,
  );

  return (
    <Screen>
      <ScreenHeader
        title={material.title}
        subtitle={protocol === 'https:' ? hostname : t('materials.link.notSecure', { hostname })}
        actions={
          <>
            {canGoBack && (
              <IconButton icon={Undo2} label={t('materials.link.previousPage')} onPress={goBack} />
            )}
            <QuestionsButton
              source={{ courseId: module.courseId, material }}
              getPosition={() => 0}
            />
            {noteTarget && <NotesButton target={noteTarget} />}
          </>
        }
      />
      {failure && <LinkFailure failure={failure} onRetry={retryLoad} />}
      {!failure && isBrowserOnly && <BrowserOnlyLink />}
      {isHostMounted && (
        <View className="flex-1 border-t border-border">
          <LinkHost
            ref={hostRef}
            url={materialUrl}
            onProgress={handleProgress}
            onNavigate={setPage}
            onUnsupportedUrl={handleUnsupportedUrl}
            onError={handleError}
          />
          {progress < 1 && (
            <ProgressBar
              percent={progress * 100}
              label={t('materials.link.loadProgress')}
              className="absolute inset-x-0 top-0 h-[3px] rounded-none"
            />
          )}
        </View>
      )}
      <NextBar module={module} material={material} onNext={onNext}>
        <Button
          variant="tinted"
          label={t('materials.link.openInBrowser')}
          onPress={openInBrowser}
          className="max-w-full grow"
        />
      </NextBar>
    </Screen>
  );
}
