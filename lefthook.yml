pre-commit:
  parallel: true
  jobs:
    - name: format
      run: npx prettier --check --ignore-unknown {staged_files}
    - name: lint
      glob: '*.{js,ts,tsx}'
      run: npx eslint --max-warnings 0 --no-warn-ignored {staged_files}
    - name: lint-server
      glob: 'server/*.ts'
      run: npm run lint --prefix server

pre-push:
  jobs:
    - name: typecheck
      run: npm run typecheck
