pre-commit:
  piped: true
  jobs:
    - name: format
      run: npx prettier --write --ignore-unknown {staged_files}
      stage_fixed: true
    - name: lint the app
      glob: "*.{js,ts,tsx}"
      exclude: ["server/**"]
      run: npx eslint --max-warnings 0 --no-warn-ignored {staged_files}
    - name: lint the server
      root: server/
      glob: "*.{js,ts}"
      run: npx eslint --max-warnings 0 --no-warn-ignored {staged_files}
