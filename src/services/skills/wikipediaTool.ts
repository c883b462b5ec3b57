import type { WikipediaArticle, WikipediaClient } from '../../api/wikipedia';
import type { ToolCallContext, ToolResult } from '../../types/tools';
import { AppError, toAppError } from '../../utils/appError';
import { createFailureResult, createSuccessResult } from './toolResult';

export interface WikipediaEnvironment {
  wikipedia: WikipediaClient;
  /** Starts the download and returns at once. */
  saveThumbnail(url: string, context: ToolCallContext): void;
}

function createArticleResult({
  title,
  extract,
  url,
}: WikipediaArticle): ToolResult {
  return createSuccessResult(`${title}: ${extract}`, {
    kind: 'article',
    title,
    extract,
    url,
  });
}

export async function runWikipediaTool(
  skillName: string,
  query: string,
  { wikipedia, saveThumbnail }: WikipediaEnvironment,
  context: ToolCallContext,
): Promise<ToolResult> {
  try {
    const article = await wikipedia.findArticle(query, context.signal);
    if (article === null) {
      return createSuccessResult('No article found.', {
        kind: 'noArticle',
        query,
      });
    }
    if (article.thumbnailUrl !== undefined) {
      saveThumbnail(article.thumbnailUrl, context);
    }
    return createArticleResult(article);
  } catch (error) {
    const cause = toAppError(error);
    const unavailableError = new AppError(
      'offline',
      'Wikipedia is unavailable',
    );
    return createFailureResult(
      skillName,
      unavailableError,
      cause.code === 'offline'
        ? new AppError('phoneOffline', cause.message)
        : cause,
    );
  }
}
