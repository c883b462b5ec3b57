import { AppError } from '../utils/appError';
import { parseHttpsUrl } from '../utils/url';

export function createHttpError(url: string, status: number): AppError {
  const { host } = parseHttpsUrl(url);
  return new AppError(
    'httpError',
    `Request to host=${host} failed with status=${status}`,
    { host, status },
  );
}
