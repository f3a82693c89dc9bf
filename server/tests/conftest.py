pytest_plugins = [
    "tests.fixtures.application",
    "tests.fixtures.auth",
    "tests.fixtures.catalogue",
    "tests.fixtures.records",
]
