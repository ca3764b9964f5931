"""The control API, through which flows and benchmarks arrange what the fakes do."""
