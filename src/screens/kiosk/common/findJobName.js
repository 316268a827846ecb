export function findJobName(catalog, jobId) {
  return catalog.jobs.find(job => job.id === jobId)?.name;
}
