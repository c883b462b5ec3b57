import { render } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { MarkdownText } from '../../src/components/markdown/MarkdownText';
import { AppContext } from '../../src/hooks/useAppContext';
import { startRuntime } from './testRuntime';

/** MarkdownText alone, with the contexts that it needs. */
export function renderMarkdown(text: string, isStreaming = false) {
  const { services, stores, context } = startRuntime();
  const appContext = { services, stores, deleteAllData: async () => {} };
  const view = render(<MarkdownText text={text} isStreaming={isStreaming} />, {
    wrapper: ({ children }) => (
      <I18nextProvider i18n={context.translator}>
        <AppContext value={appContext}>{children}</AppContext>
      </I18nextProvider>
    ),
  });
  return {
    services,
    stores,
    view,
    showText: (nextText: string, isNextStreaming = true) =>
      view.rerender(
        <MarkdownText text={nextText} isStreaming={isNextStreaming} />,
      ),
  };
}
