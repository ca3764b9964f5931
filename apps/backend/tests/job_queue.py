from app.tasks.registry import JOB_DEFINITIONS

REGISTERED_FUNCTIONS = {job.function for job in JOB_DEFINITIONS}


class InProcessJobQueue:
    """Collects jobs so that a test decides when they run. An exception in a job fails the test."""

    def __init__(self):
        self.context = None
        self.requests = []

    async def enqueue_job(self, request):
        assert request.function in REGISTERED_FUNCTIONS, f"{request.function.__name__} is not in app/tasks"
        self.requests.append(request)

    async def run_pending(self):
        """Run the jobs that are due now, including those that they enqueue."""
        while request := next((request for request in self.requests if not request.delay_seconds), None):
            await self._run_request(request)

    async def run_delayed(self):
        """Run the jobs that were enqueued with a delay once, then the jobs that became due."""
        for request in [request for request in self.requests if request.delay_seconds]:
            await self._run_request(request)
        await self.run_pending()

    async def _run_request(self, request):
        self.requests.remove(request)
        await request.function(self.context, *request.arguments)
