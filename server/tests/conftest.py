pytest_plugins = ["tests.fixtures.application"]
