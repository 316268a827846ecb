import gc

# Python's default of 700 spends a tenth of an export on collections that free nothing.
ALLOCATIONS_PER_COLLECTION = 20_000


def tune_garbage_collector() -> None:
    """Call once the application is loaded."""
    # Otherwise each full collection scans the loaded modules, which stalls the process for 100 ms.
    gc.freeze()
    gc.set_threshold(ALLOCATIONS_PER_COLLECTION)
