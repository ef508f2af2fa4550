* {
  box-sizing: border-box;
}

body {
  margin: 0;
  background: #f6f8fb;
  color: #0d1b1e;
  font:
    1.0625rem/1.9 Cairo,
    'Noto Sans Arabic',
    'Segoe UI',
    Tahoma,
    system-ui,
    sans-serif;
}

header {
  padding: 40px 20px 72px;
  background: linear-gradient(#235495, #2f70c7);
  color: #fff;
  text-align: center;
}

header p {
  margin: 0 0 20px;
}

.logo {
  display: inline-flex;
  width: 112px;
  height: 112px;
  padding: 14px;
  border-radius: 28px;
  background: #fff;
}

h1 {
  margin: 8px 0 0;
  font-size: 1.875rem;
}

main {
  max-width: 760px;
  margin: -40px auto 0;
  padding: 0 16px 32px;
}

section {
  margin-bottom: 16px;
  padding: 20px 24px;
  border: 1px solid #e5e7eb;
  border-radius: 20px;
  background: #fff;
  scroll-margin-top: 16px;
}

section p {
  margin: 12px 0 0;
}

h2 {
  margin: 0;
  color: #235495;
  font-size: 1.25rem;
}

#deletion {
  border-color: #2f70c7;
  background: #f1f6fd;
}

.button {
  display: inline-block;
  padding: 10px 28px;
  border-radius: 28px;
  background: #2f70c7;
  color: #fff;
  font-weight: 700;
  text-align: center;
  text-decoration: none;
}

header .button {
  background: #fff;
  color: #235495;
}

.button:hover {
  text-decoration: underline;
}
