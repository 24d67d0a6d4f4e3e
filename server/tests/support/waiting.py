from tenacity import Retrying, retry_if_not_result, stop_after_delay, wait_exponential

TIMEOUT_SECONDS = 15


def wait_until(get_result, timeout_seconds=TIMEOUT_SECONDS):
    """Return the first truthy result of `get_result`, or raise RetryError after `timeout_seconds`."""
    poll = Retrying(
        retry=retry_if_not_result(bool),
        wait=wait_exponential(multiplier=0.002, exp_base=1.3, max=0.05),
        stop=stop_after_delay(timeout_seconds),
    )
    return poll(get_result)
