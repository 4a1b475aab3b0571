const CLOSE_CHECK_INTERVAL_MS = 300

/** Runs the login in a pop-up window, whose last page is dev/public/login-return.html. */
export const browserLogin = {
  returnUrl: `${window.location.origin}/login-return.html`,

  openLogin: (url) => new Promise((resolve) => {
    const popup = window.open(url, 'login', 'popup')
    const timer = setInterval(() => popup.closed && finishLogin(null), CLOSE_CHECK_INTERVAL_MS)
    const handleMessage = ({ source, data }) => source === popup && data.loginReturnUrl && finishLogin(data.loginReturnUrl)

    function finishLogin (returnedUrl) {
      clearInterval(timer)
      window.removeEventListener('message', handleMessage)
      popup.close()
      resolve(returnedUrl)
    }

    window.addEventListener('message', handleMessage)
  })
}
