"""Points the settings at a database of this run's own, before any fixture imports the application."""

import os
import secrets
from pathlib import Path

from dotenv import dotenv_values
from sqlalchemy import make_url

TESTS_DIRECTORY = Path(__file__).parent
PROJECT_DIRECTORY = TESTS_DIRECTORY.parent.parent

environment = {
    **dotenv_values(PROJECT_DIRECTORY / ".env.example"),
    **dotenv_values(PROJECT_DIRECTORY / ".env"),
    **os.environ,
}
database_url = make_url(environment["DATABASE_URL"]).set(database=f"tepore_test_{secrets.token_hex(6)}")

os.environ.update(
    DATABASE_URL=database_url.render_as_string(hide_password=False),
    JWT_SECRET=secrets.token_hex(32),
    BCRYPT_ROUNDS="4",
    PUBLIC_URL="http://testserver",
    # Only the tests of several processes use Redis, and they pass it to the servers that they start.
    REDIS_URL="",
    TEST_REDIS_URL=environment.get("REDIS_URL") or "",
)

pytest_plugins = [f"tests.fixtures.{path.stem}" for path in sorted(TESTS_DIRECTORY.glob("fixtures/[!_]*.py"))]
