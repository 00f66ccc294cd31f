/**
 * Runs each job's `run(services)` at start-up and then every `everyMs`, never two of a kind at once on any server.
 * A job finds its work in the database, so it makes up for any time that the server was down.
 * Returns a function that stops them.
 */
export function startJobs(services, jobs) {
    const running = new Map();

    function start(job) {
        if (running.has(job)) return;
        const run = services.cluster
            .alone(job.name, async () => job.run(services))
            .catch((error) => services.log.error(error, `The job "${job.name}" failed`))
            .finally(() => running.delete(job));
        running.set(job, run);
    }

    const timers = jobs.map((job) => setInterval(start, job.everyMs, job));
    jobs.forEach(start);
    return () => {
        timers.forEach(clearInterval);
        return Promise.all(running.values());
    };
}
