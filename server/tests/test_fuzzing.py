import subprocess

from tests.server_process import EXECUTABLE
from tests.test_cli import OPENAPI_PATH

CHECKS = (
    "not_a_server_error,status_code_conformance,content_type_conformance,"
    "response_headers_conformance,response_schema_conformance"
)


def test_schemathesis_finds_no_server_error_or_undocumented_response(start_server, tmp_path):
    server = start_server()

    result = subprocess.run(
        [
            EXECUTABLE.with_name("schemathesis"),
            "run",
            OPENAPI_PATH,
            f"--url={server.url}",
            f"--header=Authorization: Bearer {'a' * 64}",
            f"--checks={CHECKS}",
            "--phases=coverage,fuzzing",
            "--max-examples=50",
            "--seed=1",
            "--generation-database=none",
            "--suppress-health-check=too_slow",
            # Its response never ends.
            "--exclude-path=/sync/stream",
        ],
        cwd=tmp_path,
        capture_output=True,
        text=True,
    )

    assert result.returncode == 0, result.stdout + result.stderr
    assert "Tested: 4" in result.stdout
