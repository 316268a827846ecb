/**
 * Answers requests to routes that the fake backend lacks.
 *
 * @param {Record<string, (query: object) => any>} handlersByPath A handler
 *   returns the body, or throws to fail the request as a lost connection does.
 */
export function stubRoutes(workplace, handlersByPath) {
  workplace.adapters.fetch.mockImplementation(async request => {
    const {pathname, searchParams} = new URL(request.url);
    if (!(pathname in handlersByPath)) {
      return workplace.fetch(request);
    }
    const query = Object.fromEntries(searchParams);
    return Response.json(await handlersByPath[pathname](query), {
      headers: {'X-Server-Time': String(Date.now())},
    });
  });
}
