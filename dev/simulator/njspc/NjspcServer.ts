import type { HttpRequest, HttpResponse } from '../network/createAxiosAdapter';

export class NjspcServer {
  constructor(..._parts: unknown[]) {}
  async answerRequest(request: HttpRequest): Promise<HttpResponse> {
    return { status: 404, contentType: 'text/html', body: `Cannot ${request.method}` };
  }
}
