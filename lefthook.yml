pre-commit:
  # Prettier rewrites the files that ESLint reads, so the jobs run in order.
  jobs:
    - name: prettier
      run: npx prettier --write --ignore-unknown {staged_files}
      stage_fixed: true
    - name: eslint
      glob: "*.{js,mjs,cjs,ts,tsx}"
      run: npx eslint --max-warnings 0 --no-warn-ignored {staged_files}
