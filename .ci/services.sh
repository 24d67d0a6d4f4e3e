# Functions that install, start and stop what .ci/run needs besides the project's own packages.

tools_directory=/opt/tepore-ci
runtime_directory=$(mktemp -d)
service_pids=()

install_system_packages() {
  if ! command -v chromium || ! command -v redis-server; then
    apt-get update -qq
    DEBIAN_FRONTEND=noninteractive apt-get install -y -qq --no-install-recommends chromium redis-server
  fi
}

install_poetry() {
  export PATH="$PATH:$tools_directory/poetry/bin"
  if ! command -v poetry; then
    python3 -m venv "$tools_directory/poetry"
    "$tools_directory/poetry/bin/pip" install --quiet 'poetry>=2.2,<3'
  fi
}

# Debian packages MariaDB in place of MySQL, so MySQL 8.4 comes from conda-forge.
install_mysql() {
  if [[ ! -x $tools_directory/mysql/bin/mysqld ]]; then
    micromamba create --yes --quiet --prefix "$tools_directory/mysql" --channel conda-forge mysql-server=8.4
  fi
}

find_free_port() {
  python3 -c 'import socket; print(socket.create_server(("127.0.0.1", 0)).getsockname()[1])'
}

start_mysql() {
  local port
  port=$(find_free_port)
  local mysqld=(
    "$tools_directory/mysql/bin/mysqld" --no-defaults --user="$(id -un)"
    --datadir="$runtime_directory/mysql" --log-error="$runtime_directory/mysql.log"
  )
  # The data is disposable, so the binary log and the flush on each commit are off.
  local server_options=(
    --daemonize --bind-address=127.0.0.1 --port="$port" --mysqlx=OFF
    --socket="$runtime_directory/mysql.sock" --pid-file="$runtime_directory/mysql.pid"
    --skip-log-bin --innodb-flush-log-at-trx-commit=2
  )
  if ! { "${mysqld[@]}" --initialize-insecure && "${mysqld[@]}" "${server_options[@]}"; }; then
    cat "$runtime_directory/mysql.log"
    return 1
  fi
  service_pids+=("$(<"$runtime_directory/mysql.pid")")
  export DATABASE_URL="mysql+pymysql://root@127.0.0.1:$port/tepore"
}

start_redis() {
  local port
  port=$(find_free_port)
  redis-server --bind 127.0.0.1 --port "$port" --save '' --dir "$runtime_directory" --logfile redis.log &
  service_pids+=("$!")
  export REDIS_URL="redis://127.0.0.1:$port/0"
}

stop_services() {
  { kill -KILL "${service_pids[@]}" && wait; } 2>/dev/null || true
  rm -rf "$runtime_directory"
}
