export function listRequestBodies(api, route) {
  return api.requests.filter((request) => request.route === route).map(({ body }) => body);
}

export function listUploads(api) {
  return listRequestBodies(api, 'POST /runs/sync');
}

export function listStoredRunIds(api) {
  return [...api.state.syncedRunsById.keys()].sort();
}

/** Applies `interceptor` to the next upload only. */
export function interceptNextUpload(api, interceptor) {
  api.interceptors.set('POST /runs/sync', (handleRequest) => {
    api.interceptors.delete('POST /runs/sync');
    return interceptor(handleRequest);
  });
}

export function rejectUploadsOf(api, id, code) {
  api.interceptors.set('POST /runs/sync', () => ({
    status: 200,
    data: { rejectedRuns: [{ id, code }] },
  }));
}
